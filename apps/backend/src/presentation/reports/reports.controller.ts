import { reportRoutes } from '@glomera/shared';
import { Controller, StreamableFile } from '@nestjs/common';
import { ExportService } from '../../application/reports/export.service';
import { ReportService } from '../../application/reports/report.service';
import { Endpoint, Input, type Call } from '../http/endpoint';

const { visitReport, fullExport } = reportRoutes;

@Controller()
export class ReportsController {
  constructor(
    private readonly reports: ReportService,
    private readonly exports: ExportService,
  ) {}

  @Endpoint(visitReport)
  async visitReport(
    @Input() { caller, params, query }: Call<typeof visitReport>,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.reports.print(caller, params.patientId, query), {
      type: 'application/pdf',
      disposition: 'attachment; filename="glomera-report.pdf"',
    });
  }

  @Endpoint(fullExport)
  async fullExport(@Input() { caller, query }: Call<typeof fullExport>): Promise<StreamableFile> {
    return new StreamableFile(await this.exports.archive(caller, query), {
      type: 'application/zip',
      disposition: 'attachment; filename="glomera-export.zip"',
    });
  }
}
