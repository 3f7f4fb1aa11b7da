/** Each look is a list of translucent colour layers, which the phone and the renderer draw alike. */
export const LOOKS = [
  {id: 'natural', title: 'Natural', colorLayers: []},
  {id: 'warm', title: 'Warm', colorLayers: [{color: '#FF8A24', opacity: 0.12}]},
  {id: 'cool', title: 'Cool', colorLayers: [{color: '#2E86FF', opacity: 0.11}]},
  {id: 'soft', title: 'Soft', colorLayers: [{color: '#EFE4F2', opacity: 0.13}]},
];

const RETOUCH_LAYER = {color: '#FFDCC8', opacity: 0.07};

/** Returns the look as it is stored with a take. */
export const createLook = ({id, hasRetouch}) => ({
  id,
  hasRetouch,
  colorLayers: [
    ...LOOKS.find(look => look.id === id).colorLayers,
    ...(hasRetouch ? [RETOUCH_LAYER] : []),
  ],
});
