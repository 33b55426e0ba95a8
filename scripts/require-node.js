// Plain JavaScript, so that a Node too old to run TypeScript can say so.
if (parseInt(process.versions.node) < 24) {
  process.stderr.write(
    `autoinvest: Node 24 is needed, and this is Node ${process.versions.node}.\n`
  )
  process.exit(1)
}
