const { logonForm } = document.forms;
const { password, passwordText, showPasswordCheck } = logonForm.elements;

function setPasswordShown(isShown) {
  const [source, target] = isShown
    ? [password, passwordText]
    : [passwordText, password];
  target.value = source.value;
  target.style.display = '';
  source.value = '';
  source.style.display = 'none';
}

window.clkLgn = () => {
  if (showPasswordCheck.checked) {
    showPasswordCheck.click();
  }
  logonForm.submit();
};

showPasswordCheck.addEventListener('change', () =>
  setPasswordShown(showPasswordCheck.checked),
);
logonForm.addEventListener(
  'keydown',
  event => event.key === 'Enter' && window.clkLgn(),
);
