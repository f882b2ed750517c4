@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../mobile/assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../mobile/assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../mobile/assets/fonts/JetBrainsMono-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  color-scheme: light dark;
  background: light-dark(#eef2f0, #14171a);
}
body {
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
* {
  scrollbar-width: thin;
}
