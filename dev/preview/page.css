@font-face {
  font-family: Poppins-Regular;
  src: url('../../app/assets/fonts/Poppins-Regular.ttf');
}
@font-face {
  font-family: Poppins-Medium;
  src: url('../../app/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../app/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: IBMPlexMono-Medium;
  src: url('../../app/assets/fonts/IBMPlexMono-Medium.ttf');
}
@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
  flex-direction: column;
}

/*
 * A covered screen keeps its layout, as it does on iOS. With `display: none` a
 * list measures its rows as 0 high, and renders all of them to fill its window.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
