import type { Context } from '../../../context.ts'
import { Paper } from '../../../files/pdf/paper.ts'
import { notFound } from '../../../problem.ts'

async function placeholderPdf(ctx: Context, name: string): Promise<Buffer> {
  const { name: author } = ctx.config.dealer
  const paper = await Paper.start({
    title: 'Placeholder',
    author,
    language: 'cs',
    madeAt: ctx.clock.now(),
  })
  paper.paragraph('Ukázka · Placeholder', 'title')
  paper.paragraph(name, 'heading')
  paper.paragraph('Toto není právní dokument. Skutečný text nahraje obchodník.')
  paper.paragraph('This is no legal document. The dealer uploads the real one.')
  return paper.finish(author, String)
}

/** Its name has no extension. */
export async function documentFile(
  ctx: Context,
  id: string
): Promise<{ name: string; file: Uint8Array }> {
  const { kind, isin, version, file } = await ctx.db
    .selectFrom('documents')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound)
  const name = `${kind.replace('_', '-')}-${isin ? `${isin}-` : ''}v${version}`
  return { name, file: file ?? (await placeholderPdf(ctx, name)) }
}
