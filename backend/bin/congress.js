#!/usr/bin/env node
import { runCommand } from '../app/commands/index.js';

await runCommand(process.argv);
