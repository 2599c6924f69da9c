@font-face {
  font-family: Cairo-Regular;
  src: url('@expo-google-fonts/cairo/400Regular/Cairo_400Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: Cairo-SemiBold;
  src: url('@expo-google-fonts/cairo/600SemiBold/Cairo_600SemiBold.ttf');
  font-display: swap;
}
@font-face {
  font-family: Cairo-Bold;
  src: url('@expo-google-fonts/cairo/700Bold/Cairo_700Bold.ttf');
  font-display: swap;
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

/* Shown until the script has loaded. */
.loading {
  margin: auto;
  font-family: system-ui, sans-serif;
}
