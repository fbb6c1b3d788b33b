// Enhancements only: every form also works without this script.

function addListeners(selector, eventName, listener) {
  for (const element of document.querySelectorAll(selector)) {
    element.addEventListener(eventName, (event) => listener(element, event));
  }
}

addListeners('form[method="post"]', 'submit', (form, event) => {
  const question = event.submitter?.dataset.confirm;
  if (form.ariaBusy || (question && !window.confirm(question))) {
    event.preventDefault();
    return;
  }
  form.ariaBusy = 'true';
});

// The back button restores a page as it was left, including a busy form.
window.addEventListener('pageshow', () => {
  for (const form of document.forms) form.ariaBusy = null;
});

addListeners('[data-reveal]', 'click', (button) => {
  const input = document.getElementById(button.dataset.reveal);
  const isRevealed = input.type === 'password';
  input.type = isRevealed ? 'text' : 'password';
  button.ariaPressed = String(isRevealed);
});

document.querySelector('[aria-invalid]')?.focus();
