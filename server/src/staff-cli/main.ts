import promptForPassword from '@inquirer/password';
import { exitWithError } from '../core/terminal';
import { createProgram } from './program';

const program = createProgram(() => promptForPassword({ message: 'Password' }));
await program.parseAsync().catch(exitWithError);
