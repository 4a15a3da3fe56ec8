@import "./base.css";
