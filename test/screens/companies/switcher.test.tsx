import { screen } from '@testing-library/react-native';
import { inventedFiscalCode } from '../../../dev/demo/invented';
import { fill, openAppAs, press, see } from '../../support/app';
import { anOwner, companyDetails } from '../../support/people';

async function openSwitcherWithTwoCompanies() {
  const owner = await anOwner();
  const second = {
    name: 'Țesătoria Șirnea SRL',
    fiscalCode: inventedFiscalCode(101),
    vatPayer: false,
  };
  await owner.call('companies', 'create', companyDetails(second));
  await openAppAs(owner);
  await press('Gorun Mobilă SRL');
  await see(second.name);
}

test('the search ignores case and diacritics', async () => {
  await openSwitcherWithTwoCompanies();
  await fill({ 'Caută după nume sau cod fiscal': 'SIRN tes' });
  expect(screen.getByText('Țesătoria Șirnea SRL')).toBeOnTheScreen();
  expect(screen.queryByText('Gorun Mobilă SRL')).toBeNull();
});

test('choosing another company opens it', async () => {
  await openSwitcherWithTwoCompanies();
  await press('Țesătoria Șirnea SRL');
  expect(await see('Brașov · neplătitor de TVA')).toBeOnTheScreen();
});
