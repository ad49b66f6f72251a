import type { Address } from '@dental-shifts/domain/address';
import { addDays } from '@dental-shifts/domain/local-date';
import { officesApi } from '@dental-shifts/domain/offices/api';
import { providersApi } from '@dental-shifts/domain/providers/api';
import type { Role } from '@dental-shifts/domain/roles';
import type { Account, AccountFactory, OfficeAccount } from '../fixtures/accounts';
import { SAMPLE_ACCOUNTS } from './sample-accounts';

export interface Market {
  lakeview: OfficeAccount;
  oakBranchId: string;
  otherOffices: OfficeAccount[];
  hygienist: Account;
  otherHygienists: Account[];
  assistant: Account;
  dentist: Account;
}

const OTHER_OFFICES = [
  ['Cedar Smiles', 'Downtown', '78701'],
  ['Juniper Family', 'North', '78758'],
  ['Barton Dental', 'South Lamar', '78704'],
  ['Bluebonnet Dental', 'Mueller', '78723'],
  ['Pecan Grove Dental', 'Westlake', '78746'],
] as const;

const OTHER_HYGIENISTS = [
  ['Priya Velmont', '78757'],
  ['Tavi Quillfeather', '78745'],
  ["Bryn O'Tarrow", '78702'],
  ['Inés Drell', '78731'],
  ['Marcus Ashgrove', '78753'],
  ['Odile Fenwright', '78749'],
  ['Wen Halloway', '78727'],
] as const;

function createAddress(street: string, zip: string, city = 'Austin'): Address {
  return { street, city, state: 'TX', zip };
}

async function createOffices(
  factory: AccountFactory,
): Promise<Pick<Market, 'lakeview' | 'oakBranchId' | 'otherOffices'>> {
  const lakeview = await factory.createOffice({
    email: SAMPLE_ACCOUNTS.owner.email,
    address: createAddress('12 Sample Rd', '78703'),
    software: ['Dentrix'],
    parkingNotes: 'Free lot behind the building. Use the side door.',
    dressNotes: 'Navy or black scrubs.',
  });
  const oak = await lakeview.call(officesApi.addBranch, {
    name: 'Oak Branch',
    address: createAddress('480 Example Ave', '78748'),
    software: ['Open Dental'],
  });
  await lakeview.call(officesApi.addBranch, {
    name: 'Round Rock',
    address: createAddress('9 Specimen Blvd', '78664', 'Round Rock'),
  });
  await factory.createDelegate(lakeview, SAMPLE_ACCOUNTS.delegate.email);

  const otherOffices = await Promise.all(
    OTHER_OFFICES.map(([officeName, name, zip], index) =>
      factory.createOffice({
        officeName,
        name,
        address: createAddress(`${index + 2}10 Example St`, zip),
        software: ['Eaglesoft'],
      }),
    ),
  );
  return { lakeview, oakBranchId: oak.branchId, otherOffices };
}

export async function createMarket(factory: AccountFactory, today: string): Promise<Market> {
  const license = { expiresOn: addDays(today, 450) };

  async function createProfessional(
    role: Role,
    fullName: string,
    zip: string,
    experienceYears: number,
    email?: string,
  ): Promise<Account> {
    const provider = await factory.createProvider({
      role,
      fullName,
      email,
      license: { ...license, licenseNumber: `SAMPLE-${zip}` },
      address: createAddress('40 Example Ln', zip),
    });
    await provider.call(providersApi.setExperience, {
      experienceYears,
      software: experienceYears % 2 === 0 ? ['Dentrix', 'Open Dental'] : ['Eaglesoft'],
      skills: role === 'assistant' ? ['Radiography'] : ['Local anesthesia', 'Nitrous'],
    });
    return provider;
  }

  await factory.createProvider({
    email: SAMPLE_ACCOUNTS.unverified.email,
    fullName: 'Noor Penhallow',
    license,
    isVerified: false,
  });
  return {
    ...(await createOffices(factory)),
    hygienist: await createProfessional('hygienist', 'Hana Larkspur', '78751', 8, SAMPLE_ACCOUNTS.hygienist.email),
    assistant: await createProfessional('assistant', 'Andre Winslade', '78741', 3, SAMPLE_ACCOUNTS.assistant.email),
    dentist: await createProfessional('dentist', 'Dara Moorcroft', '78735', 14, SAMPLE_ACCOUNTS.dentist.email),
    otherHygienists: await Promise.all(
      OTHER_HYGIENISTS.map(([fullName, zip], index) => createProfessional('hygienist', fullName, zip, 2 + index * 3)),
    ),
  };
}
