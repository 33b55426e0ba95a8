import {
  type Palette,
  palettes,
  radius,
  sliceColors,
} from '@autoinvest/contract/tokens'
import { inCrowns } from '@autoinvest/core/advice/goal'
import { fallsOf } from '@autoinvest/core/backtest/figures'
import type { Point, Replay } from '@autoinvest/core/backtest/replay'
import { showDecimal } from '@autoinvest/core/money/display'
import {
  explainRebalance,
  type Glossary,
} from '@autoinvest/core/portfolio/explain'
import escapeHtml from 'escape-html'

import { type Chart, drawChart } from './chart.ts'
import { CAVEAT, comparison, describe, legend, nameOf } from './summary.ts'

const colours = ({
  page,
  section,
  divider,
  text,
  secondary,
}: Palette): string =>
  `:root{--page:${page};--section:${section};--divider:${divider};--text:${text};--secondary:${secondary}}`

const STYLE = `${colours(palettes.light)}
@media (prefers-color-scheme:dark){${colours(palettes.dark)}}
body{margin:0 auto;max-width:920px;padding:16px;background:var(--page);color:var(--text);font:15px/22px system-ui,sans-serif}
h1{font-size:24px;line-height:31px;margin:16px 0 4px}h2{font-size:18px;margin:0 0 4px}
p{margin:0 0 12px;color:var(--secondary)}
section{background:var(--section);border-radius:${radius.card}px;padding:20px;margin:12px 0;overflow-x:auto}
table{width:100%;border-collapse:collapse;font-variant-numeric:tabular-nums}
th,td{padding:8px 0 8px 16px;text-align:right;vertical-align:top;white-space:nowrap}
tr+tr>*{border-top:1px solid var(--divider)}
th[scope=row]{padding-left:0;text-align:left;font-weight:400;color:var(--secondary)}
.reasons td{text-align:left;white-space:normal}
.chart{height:260px;padding:16px 16px 28px 68px}svg{width:100%;height:100%;overflow:visible}
line{stroke:var(--divider)}text{fill:var(--secondary);font-size:12px}
polyline{fill:none;stroke:currentColor;stroke-width:1;vector-effect:non-scaling-stroke;stroke-linejoin:round}
polyline.line0{stroke-width:1.75}
.key{display:inline-block;margin-right:16px;font-size:13px}.key i{display:inline-block;width:14px;height:4px;margin:0 6px 3px 0;background:currentColor}
${sliceColors.map((colour, index) => `.line${index}{color:${colour}}`).join('')}`

const percent = (fraction: number): string =>
  `${showDecimal(String(Number((fraction * 100).toFixed(2))), 'en')} %`

function row([label, ...cells]: string[], isHeading = false): string {
  const cell = (text: string): string =>
    isHeading
      ? `<th scope="col">${escapeHtml(text)}</th>`
      : `<td>${escapeHtml(text)}</td>`
  return `<tr><th scope="row">${escapeHtml(label)}</th>${cells.map(cell).join('')}</tr>`
}

/** One page that needs no script, font or network. The first replay is its subject. */
export function backtestReport(replays: Replay[], glossary: Glossary): string {
  const subject = replays[0]!
  const [title, terms] = describe(subject)
  const invested = (run: Replay): Point[] => run.points.slice(1)
  const days = invested(subject).map(point => point.day)
  const key = replays
    .map(
      (run, index) =>
        `<span class="key"><i class="line${index}"></i>${nameOf(run.trial)}</span>`
    )
    .join('')
  const chart = (
    heading: string,
    note: string,
    label: Chart['label'],
    valuesOf: (run: Replay) => number[]
  ): string =>
    `<section><h2>${heading}</h2><p>${note}</p>${key}${drawChart({ title: heading, days, label, lines: replays.map(valuesOf) })}</section>`
  const reasons = subject.rebalances.map(decided =>
    row([
      decided.day,
      decided.reason.from === null
        ? 'A new quarter began, so every fund went back to its target.'
        : explainRebalance(decided, glossary, 'en').text,
    ])
  )

  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>Backtest: ${title}</title><style>${STYLE}</style></head><body><main>
<h1>${title}</h1><p>${terms} ${CAVEAT}</p>
<section tabindex="0"><table>${comparison(replays)
    .map((cells, index) => row(cells, index === 0))
    .join('')}</table></section>
<section><h2>What is compared</h2><table class="reasons">${legend(replays)
    .map(cells => row(cells))
    .join('')}</table></section>
${chart(
  'Value',
  'What the goal was worth, in crowns.',
  value => showDecimal(value.toFixed(0), 'en'),
  run => invested(run).map(point => inCrowns(point.value))
)}
${chart('Falls', 'How far the goal stood below its highest point so far, with deposits left out.', percent, run => fallsOf(run.points).slice(1))}
${chart('Mix', 'The part of the goal that was in shares.', percent, run => invested(run).map(point => point.shares))}
<section><h2>Decisions</h2><p>${reasons.length ? `Every rebalance of ${nameOf(subject.trial)}, as its saver would have read it.` : 'Nothing was rebalanced.'}</p>
<table class="reasons">${reasons.join('')}</table></section>
</main></body></html>
`
}
