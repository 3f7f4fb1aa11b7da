// Each face is imported from its own path, so that only these files are bundled.
import {Montserrat_600SemiBold} from '@expo-google-fonts/montserrat/600SemiBold';
import {Montserrat_800ExtraBold} from '@expo-google-fonts/montserrat/800ExtraBold';
import {Nunito_700Bold} from '@expo-google-fonts/nunito/700Bold';
import {Nunito_900Black} from '@expo-google-fonts/nunito/900Black';
import {Oswald_500Medium} from '@expo-google-fonts/oswald/500Medium';
import {Oswald_700Bold} from '@expo-google-fonts/oswald/700Bold';
import {Pacifico_400Regular} from '@expo-google-fonts/pacifico/400Regular';
import {PlayfairDisplay_600SemiBold} from '@expo-google-fonts/playfair-display/600SemiBold';
import {PlayfairDisplay_800ExtraBold} from '@expo-google-fonts/playfair-display/800ExtraBold';
import {Poppins_600SemiBold} from '@expo-google-fonts/poppins/600SemiBold';
import {Poppins_800ExtraBold} from '@expo-google-fonts/poppins/800ExtraBold';
import {RobotoSlab_600SemiBold} from '@expo-google-fonts/roboto-slab/600SemiBold';
import {RobotoSlab_800ExtraBold} from '@expo-google-fonts/roboto-slab/800ExtraBold';
import {Roboto_400Regular_Italic} from '@expo-google-fonts/roboto/400Regular_Italic';
import {Roboto_400Regular} from '@expo-google-fonts/roboto/400Regular';
import {Roboto_500Medium} from '@expo-google-fonts/roboto/500Medium';
import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import {Roboto_900Black} from '@expo-google-fonts/roboto/900Black';
import {SpaceGrotesk_600SemiBold} from '@expo-google-fonts/space-grotesk/600SemiBold';
import {SpaceGrotesk_700Bold} from '@expo-google-fonts/space-grotesk/700Bold';

export const FONT_FILES = {
  Montserrat_600SemiBold,
  Montserrat_800ExtraBold,
  Nunito_700Bold,
  Nunito_900Black,
  Oswald_500Medium,
  Oswald_700Bold,
  Pacifico_400Regular,
  PlayfairDisplay_600SemiBold,
  PlayfairDisplay_800ExtraBold,
  Poppins_600SemiBold,
  Poppins_800ExtraBold,
  RobotoSlab_600SemiBold,
  RobotoSlab_800ExtraBold,
  Roboto_400Regular,
  Roboto_400Regular_Italic,
  Roboto_500Medium,
  Roboto_700Bold,
  Roboto_900Black,
  SpaceGrotesk_600SemiBold,
  SpaceGrotesk_700Bold,
};
