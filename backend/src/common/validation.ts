import { applyDecorators, type ValidationError, ValidationPipe } from '@nestjs/common';
import { ApiProperty } from '@nestjs/swagger';
import { Transform } from 'class-transformer';
import { IsOptional, ValidateBy } from 'class-validator';

import { malformed } from './errors';

const MAX_FAULTS_NAMED = 5;

/** Checks a property with a plain function. `rule` completes "<property> must be …". */
export const Satisfies = <Value, Owner>(
  isValid: (value: Value, owner: Owner) => boolean,
  rule: string | ((owner: Owner) => string),
): PropertyDecorator =>
  ValidateBy({
    name: 'satisfies',
    validator: {
      validate: (value: Value, context) => isValid(value, context?.object as Owner),
      defaultMessage: (context) =>
        `$property must be ${typeof rule === 'string' ? rule : rule(context?.object as Owner)}`,
    },
  });

/** Null counts as left out, so that later code meets only one of the two. */
export const MayBeLeftOut = (): PropertyDecorator =>
  applyDecorators(
    ApiProperty({ required: false }),
    Transform(({ value }) => value ?? undefined),
    IsOptional(),
  );

function faultsOf(errors: ValidationError[], path = ''): string[] {
  return errors.flatMap(({ property, constraints = {}, children = [] }) => [
    ...Object.values(constraints).map((message) =>
      message.replace(new RegExp(`\\b${property}\\b`), `${path}$&`),
    ),
    ...faultsOf(children, `${path}${property}.`),
  ]);
}

export const createValidationPipe = (): ValidationPipe =>
  new ValidationPipe({
    whitelist: true,
    transform: true,
    stopAtFirstError: true,
    exceptionFactory: (errors) =>
      malformed(`${faultsOf(errors).slice(0, MAX_FAULTS_NAMED).join('; ')}.`),
  });
