import { render } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { SheetHeader } from '@/components/molecules/sheet-header';

import { Coverable } from './coverable';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

it('announces a message that is not covered', () => {
  render(
    <Coverable cover={null}>
      <SheetHeader title="Delete “Salaries”?" />
    </Coverable>,
  );
  expect(announce).toHaveBeenCalledWith('Delete “Salaries”?');
});

it('announces nothing from under an outer cover', () => {
  render(
    <Coverable cover={<View />}>
      <Coverable cover={null}>
        <SheetHeader title="Delete “Salaries”?" />
      </Coverable>
    </Coverable>,
  );
  expect(announce).not.toHaveBeenCalled();
});
