import { accountsApi } from '@dental-shifts/domain/accounts/api';
import { bookingsApi } from '@dental-shifts/domain/bookings/api';
import { callsApi } from '@dental-shifts/domain/calls/api';
import { checkInsApi } from '@dental-shifts/domain/check-ins/api';
import { licensesApi } from '@dental-shifts/domain/licenses/api';
import { moderationApi } from '@dental-shifts/domain/moderation/api';
import { rewardsApi } from '@dental-shifts/domain/rewards/api';
import { supportApi } from '@dental-shifts/domain/support/api';
import { Command } from 'commander';
import { addEndpointCommand } from './endpoint-command';
import { addDownloadCommand, addReplyCommand } from './file-commands';
import { addSessionCommands } from './session';

export function createProgram(readPassword: () => Promise<string>): Command {
  const program = new Command('staff').description('Run the Dental Shifts marketplace.').showHelpAfterError();
  addSessionCommands(program, readPassword);

  const licenses = program.command('licenses').description('Review licenses');
  addEndpointCommand(licenses, 'list', licensesApi.listPendingLicenses);
  addEndpointCommand(licenses, 'show', licensesApi.listProviderCredentials);
  addEndpointCommand(licenses, 'verify', licensesApi.verifyLicense);
  addEndpointCommand(licenses, 'reject', licensesApi.rejectLicense);
  addEndpointCommand(licenses, 'revoke', licensesApi.revokeLicense);

  const tickets = program.command('tickets').description('Answer support tickets');
  addEndpointCommand(tickets, 'list', supportApi.listAllTickets);
  addEndpointCommand(tickets, 'show', supportApi.getTicket);
  addReplyCommand(tickets);
  addEndpointCommand(tickets, 'resolve', supportApi.resolveTicket);

  const disputes = program.command('disputes').description('Rule on disputed shifts');
  addEndpointCommand(disputes, 'list', bookingsApi.listOpenDisputes);
  addEndpointCommand(disputes, 'rule', bookingsApi.ruleDispute);

  const penalties = program.command('penalties').description('Waive reliability penalties');
  addEndpointCommand(penalties, 'list', bookingsApi.listProviderReliabilityChanges);
  addEndpointCommand(penalties, 'waive', bookingsApi.waivePenalty);

  const reports = program.command('reports').description('Handle reports about users');
  addEndpointCommand(reports, 'list', moderationApi.listOpenReports);
  addEndpointCommand(reports, 'close', moderationApi.closeReport);

  const users = program.command('users').description('Find, suspend and reinstate users');
  addEndpointCommand(users, 'find', accountsApi.findUser);
  addEndpointCommand(users, 'suspend', accountsApi.suspendUser);
  addEndpointCommand(users, 'reinstate', accountsApi.reinstateUser);

  const rewards = program.command('rewards').description('Send gift cards');
  addEndpointCommand(rewards, 'list', rewardsApi.listRequestedRewards);
  addEndpointCommand(rewards, 'mark-sent', rewardsApi.markRewardSent);

  addEndpointCommand(program, 'calls', callsApi.listUpcomingCalls);
  addEndpointCommand(program, 'check-ins', checkInsApi.listCheckIns);
  addEndpointCommand(program, 'actions', accountsApi.listStaffActions);
  addDownloadCommand(program);
  return program;
}
