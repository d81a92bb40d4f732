@import 'styles/partials.css';
@import 'styles/toolbar.css';
@import 'styles/lists.css';
@import 'styles/details.css';
