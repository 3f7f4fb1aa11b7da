/** The families that a brand can choose, with the face used in each role. */
export const BRAND_FONTS = {
  Roboto: {headingFace: 'Roboto_700Bold', bodyFace: 'Roboto_500Medium'},
  Montserrat: {
    headingFace: 'Montserrat_700Bold',
    bodyFace: 'Montserrat_500Medium',
  },
  Poppins: {headingFace: 'Poppins_700Bold', bodyFace: 'Poppins_500Medium'},
  Nunito: {headingFace: 'Nunito_700Bold', bodyFace: 'Nunito_500Medium'},
  'Space Grotesk': {
    headingFace: 'SpaceGrotesk_700Bold',
    bodyFace: 'SpaceGrotesk_500Medium',
  },
  Oswald: {headingFace: 'Oswald_700Bold', bodyFace: 'Oswald_500Medium'},
  'Roboto Slab': {
    headingFace: 'RobotoSlab_700Bold',
    bodyFace: 'RobotoSlab_500Medium',
  },
  'Playfair Display': {
    headingFace: 'PlayfairDisplay_700Bold',
    bodyFace: 'PlayfairDisplay_500Medium',
  },
  Pacifico: {
    headingFace: 'Pacifico_400Regular',
    bodyFace: 'Pacifico_400Regular',
  },
};
