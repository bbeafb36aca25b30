export function leaveFullScreen() {
  if (document.fullscreenElement) document.exitFullscreen();
}

function toggle() {
  if (document.fullscreenElement) leaveFullScreen();
  else document.documentElement.requestFullscreen();
}

export const toggleFullScreen = document.fullscreenEnabled ? toggle : null;
