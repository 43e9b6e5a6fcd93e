import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

const USAGE = 'Usage: npm run map:build -- FILE.osm.pbf [--bbox W,S,E,N] [--output-file FILE]';
const PMTILES_MODULE = 'github.com/protomaps/go-pmtiles@v1.31.2';
const PROFILE_DIRECTORY = path.resolve(__dirname, '../tile-profile');
const BUNDLED_ARCHIVE_FILE = path.resolve(__dirname, '../../assets/map/default-area.pmtiles');

interface BuildOptions {
  inputFile: string;
  outputFile: string;
  bbox: string | undefined;
}

/** parseArgs reads a value that starts with "-" as an option, and a box west of Greenwich does. */
function attachBboxValue(args: string[]): string[] {
  const index = args.indexOf('--bbox');
  return index < 0 ? args : [...args.slice(0, index), `--bbox=${args[index + 1]}`, ...args.slice(index + 2)];
}

function validateBbox(bbox: string): void {
  const values = bbox.split(',').map(Number.parseFloat);
  const [west, south, east, north] = values;
  const isInRange = west >= -180 && east <= 180 && south >= -85 && north <= 85;
  if (values.length !== 4 || !isInRange || west >= east || south >= north) {
    throw new Error(`--bbox is "${bbox}", expected W,S,E,N in degrees with W < E and S < N`);
  }
}

function parseOptions(args: string[]): BuildOptions {
  const { values, positionals } = parseArgs({
    args: attachBboxValue(args),
    allowPositionals: true,
    options: { bbox: { type: 'string' }, 'output-file': { type: 'string' } },
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project root; INIT_CWD is the directory in which the user typed the command.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  const inputFile = path.resolve(workingDirectory, positionals[0]);
  if (!existsSync(inputFile)) {
    throw new Error(`input file ${inputFile} does not exist`);
  }
  if (values.bbox !== undefined) {
    validateBbox(values.bbox);
  }
  const outputFile = path.resolve(workingDirectory, values['output-file'] ?? BUNDLED_ARCHIVE_FILE);
  return { inputFile, outputFile, bbox: values.bbox };
}

function runProgram(program: string, args: string[], failureHint: string): void {
  const { error, status } = spawnSync(program, args, { stdio: ['ignore', 'ignore', 'inherit'] });
  if (error) {
    throw new Error(`${program} could not be started; install it and add it to PATH (${error.message})`);
  }
  if (status !== 0) {
    throw new Error(`${program} failed: ${failureHint}`);
  }
}

function buildTileArchive({ inputFile, outputFile, bbox }: BuildOptions): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'lampwright-tiles-'));
  const mbtilesFile = path.join(temporaryDirectory, 'tiles.mbtiles');
  const pmtilesFile = path.join(temporaryDirectory, 'tiles.pmtiles');
  try {
    runProgram(
      'tilemaker',
      [
        `--input=${inputFile}`,
        `--output=${mbtilesFile}`,
        `--config=${path.join(PROFILE_DIRECTORY, 'config.json')}`,
        `--process=${path.join(PROFILE_DIRECTORY, 'process.lua')}`,
        // More threads write the features in a different order on each run.
        '--threads=1',
        ...(bbox ? [`--bbox=${bbox}`] : []),
      ],
      'the input must be an .osm.pbf file, and needs --bbox if its header has no bounding box',
    );
    runProgram(
      'go',
      ['run', PMTILES_MODULE, 'convert', mbtilesFile, pmtilesFile],
      'no tiles were converted; check that the bounding box overlaps the input',
    );
    copyFileSync(pmtilesFile, outputFile);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

try {
  const options = parseOptions(process.argv.slice(2));
  buildTileArchive(options);
  console.log(`Wrote ${options.outputFile} (${Math.ceil(statSync(options.outputFile).size / 1024)} KB)`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
