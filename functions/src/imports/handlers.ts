import type { Handlers } from '../core/context';
import { customerList } from './customers';
import { employeeList } from './employees';
import { addList, previewList } from './importList';

export const handlers: Handlers<'imports'> = {
  preview: input =>
    input.list === 'customers'
      ? previewList(customerList, input)
      : previewList(employeeList, input),
  customers: (input, context) => addList(customerList, input, context),
  employees: (input, context) => addList(employeeList, input, context),
};
