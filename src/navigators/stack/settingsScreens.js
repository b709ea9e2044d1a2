import Backup from "../../screens/settings/BackupScreen";
import Cutoff from "../../screens/settings/CutoffScreen";
import Dormant from "../../screens/settings/DormantScreen";
import Restore from "../../screens/settings/RestoreScreen";

export default { Backup, Cutoff, Dormant, Restore };
