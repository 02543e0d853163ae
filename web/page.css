@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

/* A covered screen keeps its layout, but is neither painted nor focusable. */
[aria-hidden='true']:has([role='heading']) {
  display: flex !important;
  content-visibility: hidden;
}

/* No specificity, so that an input that draws its own frame can override it. */
:where(:focus-visible) {
  outline: 2px solid var(--focus-color);
  outline-offset: 2px;
}

.date-input {
  position: relative;
}

.date-input input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 12px;
  border: 1.5px solid;
  border-radius: 12px;
  outline: none;
  font: 15px Inter;
  opacity: 0;
  cursor: pointer;
}

.date-input input:focus-within {
  opacity: 1;
}
