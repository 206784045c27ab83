// npm runs `prepare` after an install in the checkout, when it packs, and when it installs from a
// git URL. Only the last two need a build, and only they set this variable.
import { spawnSync } from 'node:child_process';

if (process.env.npm_package_resolved) {
  // The outer command's flags are about the package, and would misdirect the build's own install.
  const inherited = /^npm_(package_|config_(global|location|prefix|dry_run|json|omit)$)/i;
  const { status } = spawnSync('npm run -s build', {
    shell: true,
    env: Object.fromEntries(Object.entries(process.env).filter(([name]) => !inherited.test(name))),
    // Standard output is where `npm pack` names the tarball.
    stdio: ['ignore', 2, 2],
  });
  process.exit(status ?? 1);
}
