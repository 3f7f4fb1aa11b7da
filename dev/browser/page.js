// A phone draws no focus ring around a text input, and no permanent scrollbar.
const style = document.createElement('style');
style.textContent =
  'input, textarea { outline: none } * { scrollbar-width: none }';
document.head.append(style);
