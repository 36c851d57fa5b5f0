// JavaScript, because an older Node cannot run the TypeScript scripts at all.
if (parseInt(process.versions.node, 10) < 24) {
  console.error(`Node 24 or later is required, and this is ${process.version}.`);
  process.exit(1);
}
