import {runCommand} from './publishing/runCommand';

runCommand(process.argv.slice(2), {
  env: process.env,
  // npm runs a script from the project's root, wherever the editor typed it.
  cwd: process.env.INIT_CWD ?? process.cwd(),
  now: Date.now(),
  print: console.log,
  printError: console.error,
}).then(status => {
  process.exitCode = status;
});
