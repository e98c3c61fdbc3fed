/* The build prepends the theme's colors as custom properties, and the icon font. */
@import "./base.css";
@import "./layout.css";
@import "./controls.css";
@import "./inputs.css";
@import "./panel.css";
@import "./stage.css";
@import "./markers.css";
