import { html } from '@/utils/html';
import { paperOf } from '@/utils/paper';
import { formatJoinCode } from './joinCode';
import { drawQr } from './QrCode';

/** One page for the wall of the induction room. */
export function posterOf(project, code, link) {
  const { side, path } = drawQr(link);
  return paperOf(
    project,
    'Join this site on Gateboard',
    html`<main style="text-align: center; font-size: 18px">
      <h2 style="font-size: 34px; line-height: 1.15; margin: 20px 0 6px">${project.name}</h2>
      <div>Book every delivery, crane pick and pour from your phone.</div>
      <svg viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges" style="width: 105mm; height: 105mm">
        <path d="${path}" />
      </svg>
      <div style="font: bold 44px ui-monospace, monospace; letter-spacing: 4px">${formatJoinCode(code)}</div>
      <small>${link}</small>
      <ol style="width: fit-content; margin: 20px auto 0; text-align: left; line-height: 1.7">
        <li>Scan this with your camera, or type the code under Projects in Gateboard.</li>
        <li>Sign in with your e-mail, and give your name and company.</li>
        <li>A site admin lets you in.</li>
      </ol>
    </main>`,
  );
}
