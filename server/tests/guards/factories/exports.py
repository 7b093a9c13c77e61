from tests.support.state_exports import enter_export_settings, work_visit


async def create_exportable_visit(scenario):
    await enter_export_settings(scenario.agency)
    return (await work_visit(scenario.agency, duration_minutes=1))["id"]
