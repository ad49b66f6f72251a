import { exitWithError } from '../core/terminal';
import { createProgram } from './program';

await createProgram().parseAsync().catch(exitWithError);
