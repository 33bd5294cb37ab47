import type {Context, Feature} from '../context';

export interface CommandLine {
  args: string[];
  cwd: string;
}

export const commandsOf = (features: Feature[]) =>
  features.flatMap(({commands = []}) => commands);

export const findCommand = (features: Feature[], args: string[]) =>
  commandsOf(features).find(({name}) =>
    name.split(' ').every((word, i) => args[i] === word),
  );

export function runCommand(context: Context, {args, cwd}: CommandLine) {
  const command = findCommand(context.features, args);
  if (!command) {
    throw new Error(`The running server has no command "${args.join(' ')}".`);
  }
  return command.run(context, args.slice(command.name.split(' ').length), cwd);
}
