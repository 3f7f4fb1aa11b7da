/** The setup steps of each assistant, in the order menu, address, code. */
export const ASSISTANT_GUIDES = [
  {
    key: 'claude',
    title: 'Claude',
    menuStep:
      'In Claude on the web or desktop, open Settings, then Connectors.',
    addressStep: 'Add a custom connector with this address.',
    codeStep: 'Choose Connect, then enter a code.',
  },
  {
    key: 'chatgpt',
    title: 'ChatGPT',
    menuStep:
      'In ChatGPT on the web, turn on developer mode in Settings. It needs a paid plan.',
    addressStep: 'Create an app with this address, and choose OAuth.',
    codeStep: 'Enter a code when asked.',
  },
];
