// Mustache escapes every {{value}}, so her text stays text. Everything is black on white.

const STYLE = `
@page {
  size: A4;
  margin: 14mm 12mm 16mm;
  @bottom-center { content: counter(page) " / " counter(pages); font: 8pt sans-serif; }
}
body { margin: 0 1pt; font: 9pt/1.4 sans-serif; color: black; overflow-wrap: anywhere; }
h1 { margin: 0 0 4pt; font-size: 16pt; }
h2 { margin: 16pt 0 4pt; padding-bottom: 2pt; border-bottom: 1.5pt solid; font-size: 12pt; break-after: avoid; }
p { margin: 2pt 0; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
tr, .whole { break-inside: avoid; }
th, td { padding: 2pt 4pt; border: 0.5pt solid gray; text-align: left; vertical-align: top; white-space: pre-line; }
th { border-bottom: 1pt solid black; overflow-wrap: normal; }
.caption { padding: 9pt 0 3pt; border: none; font-size: 9.5pt; font-weight: bold; }
.term { width: 25%; }
.nights { font-size: 8pt; }
.tight, .figure { width: 1%; white-space: pre; }
.figure { text-align: right; }
.blank, .times { min-width: 24mm; }
.part td { padding-inline: 14pt; font-size: 8pt; }
.total td { border-top: 1pt solid black; font-weight: bold; }
`;

// The caption is in the head, so that each page of a long table names its period.
export const TABLE = `
<div class="{{kind}}">
<table>
<thead>
{{#caption}}<tr><td class="caption" colspan="{{head.length}}">{{caption}}</td></tr>{{/caption}}
{{#hasHead}}<tr>{{#head}}<th class="{{style}}">{{text}}</th>{{/head}}</tr>{{/hasHead}}
</thead>
<tbody>
{{#rows}}<tr class="{{rowStyle}}">{{#cells}}<td class="{{style}}">{{text}}</td>{{/cells}}</tr>
{{/rows}}
</tbody>
</table>
{{#notes}}<p>{{.}}</p>{{/notes}}
</div>`;

export const PAGE = `<!doctype html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>${STYLE}</style>
</head>
<body>
<h1>{{title}}</h1>
{{#about}}<p>{{.}}</p>{{/about}}
{{#sections}}
<h2>{{heading}}</h2>
{{#tables}}{{> table}}{{/tables}}
{{/sections}}
</body>
</html>`;
