body {
  margin: 0;
  background: #0e1213;
}

/* Without a frame, the app fills the window and the panel is below it. */
#app {
  display: flex;
  height: 100dvh;
  overflow: hidden;
  /* Confines the app's fixed-position descendants to this element. */
  contain: strict;
}

html:has(> body:not(.has-frame)) {
  scrollbar-width: none;
}

.has-frame {
  display: flex;
  justify-content: center;
  gap: 40px;
}

.has-frame #app {
  contain: none;
}

.has-frame #panel {
  display: grid;
  align-content: safe center;
  flex: none;
  width: 470px;
  height: 100dvh;
  overflow-y: auto;
  scrollbar-width: thin;
  scrollbar-color: #33383a transparent;
}

.stage {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 14px;
}

.bezel {
  padding: 22px 8px;
  border: 2px solid #454c4e;
  border-radius: 34px;
  background: #000;
}

.bezel iframe {
  position: absolute;
  border: 0;
  border-radius: 12px;
  transform-origin: top left;
}
