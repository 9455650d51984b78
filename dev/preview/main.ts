/** The height of the phone frame with its margins. */
const FRAME_HEIGHT_PX = 900;

const wideWindowQuery = window.matchMedia('(min-width: 800px)');
const rootElement = document.getElementById('root')!;

function scalePhoneFrame(): void {
  const scale = Math.min(1, window.innerHeight / FRAME_HEIGHT_PX);
  rootElement.style.setProperty('--phone-scale', String(scale));
}

/** The layout's iframe loads this page again, which gives the app a phone-sized window. */
function showWideLayout(): void {
  const template = document.querySelector<HTMLTemplateElement>('#wide-layout')!;
  rootElement.append(template.content);
  scalePhoneFrame();
  window.addEventListener('resize', scalePhoneFrame);
}

wideWindowQuery.addEventListener('change', () => window.location.reload());
if (wideWindowQuery.matches) {
  showWideLayout();
} else {
  import('./startPhone').then(({ startPhone }) => startPhone(rootElement));
}
