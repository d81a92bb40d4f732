// `url` is the last query parameter, so the fragment becomes part of its value.
location.replace(
  document.currentScript.dataset.formUrl + encodeURIComponent(location.hash),
);
