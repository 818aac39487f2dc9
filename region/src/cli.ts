import { buildPack } from './build';
import { describeProgress, type Progress } from './building/progress';
import { runCommand } from './command';

const REPORT_EVERY_S = 10;

const report = (text: string): void =>
  console.log(`${process.uptime().toFixed(0).padStart(5)} s  ${text}`);

let reported = { step: '', atS: 0 };

function onProgress(progress: Progress): void {
  if (progress.step === reported.step && process.uptime() < reported.atS + REPORT_EVERY_S) return;
  reported = { step: progress.step, atS: process.uptime() };
  report(describeProgress(progress));
}

runCommand('npm run region:build -- SOURCES PACK', async (sourcesDir, packDir) => {
  const { name, version } = await buildPack(sourcesDir, packDir, { onProgress });
  report(`Built ${name}, version ${version}, in ${packDir}`);
});
