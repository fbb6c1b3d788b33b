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

addListeners('[data-copy]', 'click', async (button) => {
  const input = document.getElementById(button.dataset.copy);
  input.select(); // Without HTTPS there is no clipboard API, and the user copies the selection.
  if (!navigator.clipboard) return;
  await navigator.clipboard.writeText(input.value);
  button.textContent = button.dataset.copiedLabel;
});

addListeners('[data-locate]', 'click', (button) => {
  const status = document.getElementById('location-status');
  status.textContent = button.dataset.searching;
  navigator.geolocation.getCurrentPosition(
    ({ coords }) => {
      const input = document.getElementById(button.dataset.locate);
      input.value = `${coords.latitude.toFixed(6)}, ${coords.longitude.toFixed(6)}`;
      status.textContent = button.dataset.found.replace('{accuracy}', Math.round(coords.accuracy));
    },
    () => {
      status.textContent = button.dataset.failed;
    },
    { enableHighAccuracy: true, maximumAge: 0, timeout: 15_000 },
  );
});

for (const list of document.querySelectorAll('datalist[data-intl-key]')) {
  list.append(...Intl.supportedValuesOf(list.dataset.intlKey).map((value) => new Option(value)));
}

document.querySelector('[aria-invalid]')?.focus();
