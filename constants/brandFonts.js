/** The families that a brand can choose, with the face used in each role. */
export const BRAND_FONTS = {
  Roboto: {headingFace: 'Roboto_900Black', bodyFace: 'Roboto_500Medium'},
  Montserrat: {
    headingFace: 'Montserrat_800ExtraBold',
    bodyFace: 'Montserrat_600SemiBold',
  },
  Poppins: {
    headingFace: 'Poppins_800ExtraBold',
    bodyFace: 'Poppins_600SemiBold',
  },
  Nunito: {headingFace: 'Nunito_900Black', bodyFace: 'Nunito_700Bold'},
  'Space Grotesk': {
    headingFace: 'SpaceGrotesk_700Bold',
    bodyFace: 'SpaceGrotesk_600SemiBold',
  },
  Oswald: {headingFace: 'Oswald_700Bold', bodyFace: 'Oswald_500Medium'},
  'Roboto Slab': {
    headingFace: 'RobotoSlab_800ExtraBold',
    bodyFace: 'RobotoSlab_600SemiBold',
  },
  'Playfair Display': {
    headingFace: 'PlayfairDisplay_800ExtraBold',
    bodyFace: 'PlayfairDisplay_600SemiBold',
  },
  Pacifico: {
    headingFace: 'Pacifico_400Regular',
    bodyFace: 'Pacifico_400Regular',
  },
};
