import History from "../../screens/pay/HistoryScreen";
import StatementLine from "../../screens/pay/StatementLineScreen";

export default { History, StatementLine };
