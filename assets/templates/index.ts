import cleaningChecklist from './cleaning-checklist.json';
import clientIntake from './client-intake.json';
import dailySiteLog from './daily-site-log.json';
import deliveryNote from './delivery-note.json';
import expenseReport from './expense-report.json';
import incidentReport from './incident-report.json';
import propertyCondition from './property-condition.json';
import siteSafetyInspection from './site-safety-inspection.json';
import temperatureLog from './temperature-log.json';
import timesheet from './timesheet.json';
import vehicleInspection from './vehicle-inspection.json';
import workOrder from './work-order.json';

/** In display order. Keep the ids in a file stable, and raise its `version` after any change. */
export const BUILT_IN_TEMPLATES: { id: string; name: string; version: number }[] = [
  vehicleInspection,
  workOrder,
  propertyCondition,
  incidentReport,
  siteSafetyInspection,
  temperatureLog,
  dailySiteLog,
  deliveryNote,
  timesheet,
  expenseReport,
  cleaningChecklist,
  clientIntake,
];
