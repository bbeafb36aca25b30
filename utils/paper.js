import { toSite } from '#rules/time';
import { palettes } from '@/constants/theme';
import { safeName } from './fileNames';
import { formatDate, formatTime, zoneCity } from './format';
import { html } from './html';

const { brand, card, text, textSoft, line } = palettes.light;

function pageOf(project, title, body) {
  const made = toSite(Date.now(), project.time_zone);
  return String(
    html`<!doctype html>
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width" />
      <title>${title}</title>
      <style>
        @page {
          margin: 14mm;
        }
        body {
          background: ${card};
          color: ${text};
          font:
            13px/1.4 system-ui,
            sans-serif;
          overflow-wrap: break-word;
        }
        header {
          border-bottom: 4px solid ${brand};
          margin-bottom: 16px;
        }
        h1 {
          margin: 0;
        }
        header p,
        th,
        small {
          color: ${textSoft};
        }
        table {
          width: 100%;
          border-collapse: collapse;
        }
        tr {
          break-inside: avoid;
        }
        th,
        td {
          border-bottom: 1px solid ${line};
          padding: 6px 8px 6px 0;
          text-align: left;
          vertical-align: top;
        }
      </style>
      <header>
        <h1>${title}</h1>
        <p>
          ${project.name} · Made ${formatDate(made.date)}, ${formatTime(made.time)} · ${zoneCity(project.time_zone)}
          time
        </p>
      </header>
      ${body}`,
  );
}

/**
 * Something to print: the `name` of its file, and its `page`. That is `body`, made with the html tag, under a heading
 * that says which site it is and when it was made.
 */
export const paperOf = (project, title, body) => ({
  name: [project.name, title].map(safeName).filter(Boolean).join(' - '),
  page: pageOf(project, title, body),
});
