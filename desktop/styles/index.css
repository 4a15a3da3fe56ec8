@import "./base.css";
@import "./controls.css";
@import "./start.css";
@import "./sidebar.css";
@import "./list-header.css";
@import "./list.css";
@import "./note.css";
@import "./layout.css";
