// Plain JavaScript with no dependencies: it may run before anything is installed.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const { env } = process;

function build() {
  // The outer command's flags are about the package, and would misdirect the build's own install.
  const inherited = /^npm_(package_|config_(global|location|prefix|dry_run|json|omit)$)/i;
  const { status } = spawnSync('npm run -s build', {
    shell: true,
    env: Object.fromEntries(Object.entries(env).filter(([name]) => !inherited.test(name))),
    // Standard output is where `npm pack` names the tarball.
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(status ?? 1);
}

// `npm install --global <git URL>` links its temporary clone into place, unpacks the package
// through that link and then deletes the clone. A real folder there keeps the package.
function unlinkTemporaryClone() {
  const clone = fs.realpathSync('.');
  if (!path.basename(clone).startsWith('git-clone') || !env.npm_config_global_prefix) return;
  const lib = process.platform === 'win32' ? '' : 'lib';
  const installed = path.join(
    env.npm_config_global_prefix,
    lib,
    'node_modules',
    env.npm_package_name,
  );
  if (!fs.existsSync(installed) || fs.realpathSync(installed) !== clone) return;
  fs.unlinkSync(installed);
  fs.mkdirSync(installed);
}

// npm runs `prepare` after any install in the checkout, and again when it packs one, as it does for
// a git URL. Only packing needs a build.
const packing = env.npm_package_resolved && !env._PACOTE_NO_PREPARE_;
if (packing) {
  build();
  unlinkTemporaryClone();
}
