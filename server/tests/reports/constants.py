REPORT_RANGE = {"fromDate": "2027-01-12", "toDate": "2027-01-14"}
