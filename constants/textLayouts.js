export const MAX_SLOT_LENGTH = 80;

/** Slots take their text from `edit.textSlots` by index. */
export const TEXT_LAYOUTS = {
  none: {name: 'None', description: 'No text over the video.', slots: []},
  hook: {
    name: 'Hook',
    description: 'One bold line over the first 3 seconds.',
    slots: [{label: 'Hook', placeholder: 'What makes people stop?'}],
  },
  title: {
    name: 'Title',
    description: 'A title and a subtitle over the first 4 seconds.',
    slots: [
      {label: 'Title', placeholder: 'What is this video about?'},
      {label: 'Subtitle', placeholder: 'Add a detail'},
    ],
  },
  lowerThird: {
    name: 'Lower third',
    description: 'Says who is speaking, for the first 5 seconds.',
    slots: [
      {label: 'Name', placeholder: 'Who is speaking?'},
      {label: 'Role', placeholder: 'What do they do?'},
    ],
  },
  endCard: {
    name: 'End card',
    description: 'Your closing message over the last 3 seconds.',
    slots: [
      {label: 'Headline', placeholder: 'What should people remember?'},
      {label: 'Call to action', placeholder: 'What should they do next?'},
    ],
  },
};
