import alertThresholds from '../../test/vectors/alert-thresholds.json';
import estimates from '../../test/vectors/estimates.json';
import models from '../../test/vectors/models.json';
import profiles from '../../test/vectors/profiles.json';
import telemetry from '../../test/vectors/telemetry.json';
import versions from '../../test/vectors/versions.json';
import { getThresholdRange } from './alertRules';
import { getEstimates } from './estimates';
import { findModel } from './models';
import { FIXED_PROFILES, isValidProfile } from './profiles';
import { createTelemetryFilter } from './telemetryFilter';
import { compareVersions } from './versions';

// The server's tests run the same files.

describe('estimates', () => {
  test.each(estimates.cases)('$name', ({ input, expected }) => {
    expect(getEstimates(input, input.capacityWh)).toEqual(expected);
  });
});

describe('versions', () => {
  test.each(versions.comparisons)(
    '$left compares to $right as $expected',
    ({ left, right, expected }) => {
      expect(compareVersions(left, right)).toBe(expected);
    },
  );

  test.each(versions.unreadable)('%j is unreadable', version => {
    expect(compareVersions(version, '1.0.0')).toBeNull();
  });
});

describe('models', () => {
  test.each(models.supported)(
    '$code is supported',
    ({ code, name, capacityWh, ratedOutputW }) => {
      expect(findModel(code)).toEqual({ code, name, capacityWh, ratedOutputW });
    },
  );

  test.each(models.unsupportedCodes)('%j is unsupported', code => {
    expect(findModel(code)).toBeNull();
  });
});

describe('profiles', () => {
  test('the fixed profiles have their limits', () => {
    expect(FIXED_PROFILES).toEqual(profiles.fixed);
  });

  test.each(profiles.cases)(
    '$name has validity $valid',
    ({ profile, valid }) => {
      expect(isValidProfile(profile)).toBe(valid);
    },
  );
});

describe('alert thresholds', () => {
  test.each(alertThresholds.limits)(
    '$type ranges from $min to $max',
    ({ type, ratedOutputW, min, max }) => {
      expect(getThresholdRange(type, ratedOutputW)).toEqual({ min, max });
    },
  );
});

describe('telemetry filter', () => {
  test.each(telemetry.ranges)(
    '$name',
    ({ overrides, omittedFields, expected }) => {
      const frame = { ...telemetry.baseReport, ...overrides };
      omittedFields.forEach(field => Reflect.deleteProperty(frame, field));

      const accepted = createTelemetryFilter(findModel(telemetry.model))(
        frame,
        0,
      );

      expect(accepted).toEqual(expected && expect.objectContaining(expected));
    },
  );

  test.each(telemetry.jumps)('$name', ({ frames }) => {
    const filterTelemetry = createTelemetryFilter(findModel(telemetry.model));

    const results = frames.map(
      ({ socPct, atSeconds }) =>
        filterTelemetry(
          { ...telemetry.baseReport, socPct },
          atSeconds * 1000,
        ) !== null,
    );

    expect(results).toEqual(frames.map(frame => frame.accepted));
  });
});
