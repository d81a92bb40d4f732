const { loginForm } = document.forms;

window.Login = {
  submitLoginRequest() {
    loginForm.submit();
    return false;
  },
};

loginForm.addEventListener('keydown', event => {
  if (event.key === 'Enter') {
    window.Login.submitLoginRequest();
  }
});
