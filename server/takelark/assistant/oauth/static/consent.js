const form = document.querySelector('form');

// The code works once, so a second submission would replace the redirect with an error.
form.addEventListener('submit', event => {
  if (form.hasAttribute('aria-busy')) {
    event.preventDefault();
  }
  form.setAttribute('aria-busy', 'true');
});

// Back restores the page as it was left.
window.addEventListener('pageshow', () => form.removeAttribute('aria-busy'));
