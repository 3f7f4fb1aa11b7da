// Each face is imported from its own path, so that only these files are bundled.
import {Montserrat_500Medium} from '@expo-google-fonts/montserrat/500Medium';
import {Montserrat_700Bold} from '@expo-google-fonts/montserrat/700Bold';
import {Nunito_500Medium} from '@expo-google-fonts/nunito/500Medium';
import {Nunito_700Bold} from '@expo-google-fonts/nunito/700Bold';
import {Oswald_500Medium} from '@expo-google-fonts/oswald/500Medium';
import {Oswald_700Bold} from '@expo-google-fonts/oswald/700Bold';
import {Pacifico_400Regular} from '@expo-google-fonts/pacifico/400Regular';
import {PlayfairDisplay_500Medium} from '@expo-google-fonts/playfair-display/500Medium';
import {PlayfairDisplay_700Bold} from '@expo-google-fonts/playfair-display/700Bold';
import {Poppins_500Medium} from '@expo-google-fonts/poppins/500Medium';
import {Poppins_700Bold} from '@expo-google-fonts/poppins/700Bold';
import {RobotoSlab_500Medium} from '@expo-google-fonts/roboto-slab/500Medium';
import {RobotoSlab_700Bold} from '@expo-google-fonts/roboto-slab/700Bold';
import {Roboto_400Regular_Italic} from '@expo-google-fonts/roboto/400Regular_Italic';
import {Roboto_400Regular} from '@expo-google-fonts/roboto/400Regular';
import {Roboto_500Medium} from '@expo-google-fonts/roboto/500Medium';
import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import {Roboto_900Black} from '@expo-google-fonts/roboto/900Black';
import {SpaceGrotesk_500Medium} from '@expo-google-fonts/space-grotesk/500Medium';
import {SpaceGrotesk_700Bold} from '@expo-google-fonts/space-grotesk/700Bold';

export const FONT_FILES = {
  Montserrat_500Medium,
  Montserrat_700Bold,
  Nunito_500Medium,
  Nunito_700Bold,
  Oswald_500Medium,
  Oswald_700Bold,
  Pacifico_400Regular,
  PlayfairDisplay_500Medium,
  PlayfairDisplay_700Bold,
  Poppins_500Medium,
  Poppins_700Bold,
  RobotoSlab_500Medium,
  RobotoSlab_700Bold,
  Roboto_400Regular,
  Roboto_400Regular_Italic,
  Roboto_500Medium,
  Roboto_700Bold,
  Roboto_900Black,
  SpaceGrotesk_500Medium,
  SpaceGrotesk_700Bold,
};
