@font-face {
  font-family: Barlow-Regular;
  src: url('../../src/assets/fonts/Barlow-Regular.ttf');
}
@font-face {
  font-family: Barlow-Medium;
  font-weight: 500;
  src: url('../../src/assets/fonts/Barlow-Medium.ttf');
}
@font-face {
  font-family: Barlow-SemiBold;
  font-weight: 600;
  src: url('../../src/assets/fonts/Barlow-SemiBold.ttf');
}
@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: url('../../src/assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: dark;
  background: #1a1e16;
}

@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

body[data-time] {
  overflow: hidden;
  user-select: none;

  * {
    scrollbar-width: none;
  }

  input {
    outline: none;
  }

  &::before,
  &::after {
    position: fixed;
    z-index: 1;
    color: #f0e9dc;
    pointer-events: none;
  }

  &::before {
    content: attr(data-time);
    left: 34px;
    font: 15px / var(--inset-top) Barlow-SemiBold;
  }

  &::after {
    content: '';
    inset: auto 33% 8px;
    height: min(5px, var(--inset-bottom));
    border-radius: 3px;
    background: currentColor;
  }
}

/*
 * react-native-web draws a small Material 2 switch and ignores `thumbColor` while it is on.
 * A `div:has()` selector would make each DOM change recompute the style of the whole page.
 */
div[style='height: 20px; width: 40px;'] {
  width: 48px !important;
  height: 30px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 15px !important;
  }

  > :nth-child(2) {
    width: 26px !important;
    height: 26px !important;
    margin: 2px !important;
    background: white !important;
  }

  > :nth-child(2):has(+ :checked) {
    left: 18px;
  }
}
