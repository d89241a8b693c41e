import type {
  SetReportIntervalMessage,
  TelemetryReport,
} from '../../src/networking/generated/server';

const DEFAULT_INTERVAL_MS = 10_000;
/** Samples are a second apart, give or take timer jitter. */
const INTERVAL_TOLERANCE_MS = 500;
const WATTS_CHANGE_RATIO = 0.1;

function hasMoved(previousWatts: number, watts: number): boolean {
  return (
    watts !== previousWatts &&
    Math.abs(watts - previousWatts) >= previousWatts * WATTS_CHANGE_RATIO
  );
}

function hasChanged(
  previous: TelemetryReport,
  report: TelemetryReport,
): boolean {
  return (
    report.socPct !== previous.socPct ||
    report.inputSource !== previous.inputSource ||
    report.ports.some((port, index) => port.on !== previous.ports[index]?.on) ||
    hasMoved(previous.wattsIn, report.wattsIn) ||
    hasMoved(previous.wattsOut, report.wattsOut)
  );
}

/** Decides which samples go to the server. */
export class ReportSchedule {
  private lastReport?: { report: TelemetryReport; sentAt: number };
  private request = { intervalMs: DEFAULT_INTERVAL_MS, endsAt: 0 };

  setInterval({ intervalMs, durationMs }: SetReportIntervalMessage): void {
    this.request = { intervalMs, endsAt: Date.now() + durationMs };
  }

  recordReport(report: TelemetryReport): void {
    this.lastReport = { report, sentAt: Date.now() };
  }

  isDue(report: TelemetryReport): boolean {
    if (!this.lastReport || hasChanged(this.lastReport.report, report)) {
      return true;
    }
    const intervalMs =
      Date.now() < this.request.endsAt
        ? this.request.intervalMs
        : DEFAULT_INTERVAL_MS;
    return (
      Date.now() - this.lastReport.sentAt >= intervalMs - INTERVAL_TOLERANCE_MS
    );
  }
}
