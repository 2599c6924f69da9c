@font-face {
  font-family: Cairo-Regular;
  src: url('@expo-google-fonts/cairo/400Regular/Cairo_400Regular.ttf');
}
@font-face {
  font-family: Cairo-SemiBold;
  src: url('@expo-google-fonts/cairo/600SemiBold/Cairo_600SemiBold.ttf');
}
@font-face {
  font-family: Cairo-Bold;
  src: url('@expo-google-fonts/cairo/700Bold/Cairo_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}
