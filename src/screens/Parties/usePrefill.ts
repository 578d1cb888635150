import { useEffect, useEffectEvent, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { AS_IF_TYPED } from '../../components';
import { message } from '../../domain/errors/validation';
import { isValidFiscalCode, normaliseFiscalCode } from '../../domain/identifiers/fiscalCode';
import type { Party } from '../../domain/parties/party';
import { partyFrom, type RegisterAnswer, type RegisterEntry } from '../../domain/register/entry';
import { useCall } from '../../hooks/useCall';

/** No code issued so far is longer. A shorter one may be only the start of what is being typed. */
const MAX_CODE_LENGTH = 8;

const FILLED_FIELDS = ['name', 'regNumber', 'address', 'vatPayer'] as const;

interface Prefill {
  busy: boolean;
  /** About the code that is in the field now. */
  answer: RegisterAnswer | null;
  lookUp(): void;
  /** For when the user has not asked: it never replaces a name. */
  lookUpIfUnnamed(): void;
}

/** Fills the surrounding party form from the register. */
export function usePrefill(): Prefill {
  const { control, getValues, setValue, setError, clearErrors } = useFormContext<Party>();
  const code = normaliseFiscalCode(useWatch({ control, name: 'fiscalCode' }) ?? '');
  const [givenCode] = useState(code);
  const check = useCall('register', 'check');
  const [last, setLast] = useState<{ code: string; answer: RegisterAnswer } | null>(null);

  function fill(entry: RegisterEntry): void {
    const party = partyFrom(entry, getValues());
    for (const field of FILLED_FIELDS) {
      setValue(field, party[field], AS_IF_TYPED);
    }
  }

  function lookUp(): void {
    if (!isValidFiscalCode(code)) {
      const problem = code === '' ? 'common.required' : 'common.invalidFiscalCode';
      return setError('fiscalCode', { message: message(problem) });
    }
    const identity = (): string => getValues(['fiscalCode', 'name']).join();
    const asked = identity();
    check.run({ fiscalCode: code }, answer => {
      // A slow answer must not overwrite what was typed meanwhile.
      if (identity() !== asked) {
        return;
      }
      setLast({ code, answer });
      if (answer.entry) {
        fill(answer.entry);
      }
    });
  }

  function lookUpIfUnnamed(): void {
    if (isValidFiscalCode(code) && code !== last?.code && getValues('name') === '') {
      lookUp();
    }
  }

  const onCodeChange = useEffectEvent(() => {
    clearErrors('fiscalCode');
    if (code.length >= MAX_CODE_LENGTH || code === givenCode) {
      lookUpIfUnnamed();
    }
  });
  useEffect(() => onCodeChange(), [code]);

  const answer = last?.code === code ? last.answer : null;
  return { busy: check.busy, answer, lookUp, lookUpIfUnnamed };
}
