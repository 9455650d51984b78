import { useEffect, useState, type ReactElement } from 'react';
import { usePhoneState } from './phoneStore';
import { useClockText } from './useClockText';

const CLOCK_FONT = '600 64px Inter';

/** Returns a CSS image of text, at 4 times the size of .status-clock. */
async function renderClockMask(text: string): Promise<string> {
  await document.fonts.load(CLOCK_FONT);
  const canvas = document.createElement('canvas');
  canvas.width = 240;
  canvas.height = 80;
  const context = canvas.getContext('2d')!;
  context.font = CLOCK_FONT;
  context.fillText(text, 0, 64);
  return `url(${canvas.toDataURL()})`;
}

/**
 * Draws the status bar and the home bar. The web build ignores the app's
 * barStyle, so each glyph is a mask over a filter that inverts the backdrop.
 */
export function SystemBars(): ReactElement {
  const { isAirplaneModeOn } = usePhoneState().settings;
  const clockText = useClockText();
  const [maskImage, setMaskImage] = useState<string>();
  useEffect(() => {
    renderClockMask(clockText).then(setMaskImage);
  }, [clockText]);

  return (
    <>
      {maskImage && (
        <div className="system-glyph status-clock" style={{ maskImage }} />
      )}
      <div
        className="system-glyph status-network"
        data-airplane-mode={isAirplaneModeOn}
      />
      <div className="system-glyph status-battery" />
      <div className="system-glyph home-bar" />
    </>
  );
}
