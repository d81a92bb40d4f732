@import './layout.css';
@import './systemUi.css';
@import './timePicker.css';
@import './panel.css';
@import './controls.css';
